import type { Airfield } from '@chockmark/core/airfields/airfield';
import {
  createUserAirfield,
  createUserAirfieldForm,
  createUserAirfieldFormSchema,
  type UserAirfieldFields,
  type UserAirfieldForm,
} from '@chockmark/core/airfields/userAirfield';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { FormTextField } from '@/components/forms/FormTextField';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { saveUserAirfield } from '@/storage/airfieldRepository';
import { useAsyncAction } from '@/utils/useAsyncAction';

interface UserAirfieldSheetProps {
  /** Initial values. With an `id`, that airfield is edited; otherwise one is added. */
  airfield: Partial<Airfield>;
  onSaved: (airfield: Airfield) => void;
  onClose: () => void;
}

export function UserAirfieldSheet({ airfield, onSaved, onClose }: UserAirfieldSheetProps): ReactElement {
  const { airfields, database, services } = useRuntime();
  const { control, handleSubmit, formState } = useForm<UserAirfieldForm, unknown, UserAirfieldFields>({
    defaultValues: createUserAirfieldForm(airfield),
    resolver: async (...resolverArguments) => {
      const { findByIdent } = await airfields.loadIndex();
      return zodResolver(createUserAirfieldFormSchema(findByIdent, airfield.id))(...resolverArguments);
    },
  });
  const saveAction = useAsyncAction(
    handleSubmit(async (fields) => {
      const savedAirfield = createUserAirfield(airfield.id ?? services.createId(), fields);
      await saveUserAirfield(database, savedAirfield);
      onSaved(savedAirfield);
    }),
  );
  const numberProps = { control, keyboardType: 'numbers-and-punctuation' } as const;
  return (
    <ModalPanel
      presentation="sheet"
      title={airfield.id ? 'Edit airfield' : 'Add unknown airfield'}
      onClose={formState.isDirty ? undefined : onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Save', isBusy: saveAction.isRunning, onPress: saveAction.runAction },
      ]}
    >
      {saveAction.errorMessage && <Banner tone="error" message={saveAction.errorMessage} />}
      <FormTextField
        control={control}
        name="ident"
        label="Code"
        hint="3 to 6 letters or digits"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField {...numberProps} name="lat" label="Latitude" hint="48.3538 or 48 21 14 N" />
      <FormTextField {...numberProps} name="lon" label="Longitude" hint="-11.7861 or 11 47 10 W" />
      <FormTextField {...numberProps} name="elevationFt" label="Elevation (ft)" />
    </ModalPanel>
  );
}
