import {
  createImportReview,
  type ImportReview,
  type IncomingChecklist,
} from '@chockmark/core/checklists/editing/importReview';
import { useState } from 'react';

import { showFailure } from '@/components/screen/snackbarStore';

export type EditReview = (edit: (review: ImportReview) => ImportReview) => void;

interface ReviewVersion {
  review: ImportReview;
  previous: ReviewVersion | null;
}

export interface ImportReviewDraft {
  review: ImportReview;
  /** Shows the error of an edit that throws, and changes nothing then. */
  editReview: EditReview;
  /** Null while nothing has been edited. */
  undoEdit: (() => void) | null;
}

/** Holds the pilot's corrections to `incoming`. It writes nothing. */
export function useImportReview(incoming: readonly IncomingChecklist[]): ImportReviewDraft {
  const [version, setVersion] = useState<ReviewVersion>(() => ({
    review: createImportReview(incoming),
    previous: null,
  }));
  const { review, previous } = version;
  return {
    review,
    editReview(edit) {
      try {
        setVersion({ review: edit(review), previous: version });
      } catch (error) {
        showFailure(error);
      }
    },
    undoEdit: previous && (() => setVersion(previous)),
  };
}
