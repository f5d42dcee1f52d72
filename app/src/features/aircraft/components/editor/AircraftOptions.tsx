import { METER_KINDS, METER_LABELS } from '@chockmark/core/aircraft/aircraft';
import { type AircraftFormValues, VOICE_LANGUAGE_LABELS } from '@chockmark/core/aircraft/aircraftForm';
import { getTemplateOrDefault, getTemplates } from '@chockmark/core/checklists/templates';
import type { ReactElement } from 'react';
import { type FieldPathByValue, useController, useWatch } from 'react-hook-form';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import type { RowLabelProps } from '@/components/rows/ListRow';
import type { Choice } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import type { AircraftForm } from '@/features/aircraft/hooks/useAircraftForm';

const LANGUAGE_CHOICES = Object.entries(VOICE_LANGUAGE_LABELS).map(([value, title]) => ({ value, title }));
const METER_CHOICES = METER_KINDS.map((value) => ({ value, title: METER_LABELS[value] }));

interface FormRowProps<Value> extends RowLabelProps, Pick<AircraftForm, 'control'> {
  name: FieldPathByValue<AircraftFormValues, Value>;
}

function FormSwitchRow({ control, name, ...labelProps }: FormRowProps<boolean>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...labelProps} value={field.value} onChange={field.onChange} />;
}

function FormChoiceRow({
  control,
  name,
  ...rowProps
}: FormRowProps<string> & { choices: Choice<string>[] }): ReactElement {
  const { field } = useController({ control, name });
  return <ChoiceRow {...rowProps} selectedValue={field.value} onSelect={field.onChange} />;
}

export function AircraftOptions({
  control,
  source,
  category,
  templateOffer,
  selectCategory,
}: AircraftForm): ReactElement {
  const meter = useWatch({ control, name: 'meter' });
  const isCategoryFromTemplate = typeof source === 'object' && source.kind === 'template';
  return (
    <RowGroup>
      {!isCategoryFromTemplate && (
        <ChoiceRow
          icon="airplane"
          title="Category"
          choices={getTemplates().map(({ id, label, description }) => ({
            value: id,
            title: label,
            description,
          }))}
          selectedValue={category}
          onSelect={selectCategory}
        />
      )}
      {templateOffer && (
        <SwitchRow
          icon="swap-horizontal"
          tone="warning"
          title={`Use the ${getTemplateOrDefault(category).label} template`}
          description="Replaces the unedited template checklists, emergencies included. Your own stay."
          value={templateOffer.isAccepted}
          onChange={templateOffer.setIsAccepted}
        />
      )}
      <FormSwitchRow
        control={control}
        name="walkaroundEnabled"
        icon="walk"
        title="Preflight walkaround"
        description="Begin each flight with this checklist"
      />
      <FormSwitchRow
        control={control}
        name="lowWing"
        icon="gas-station-outline"
        title="Low wing"
        description="Reminds you to switch tanks"
      />
      <FormSwitchRow
        control={control}
        name="tailwheel"
        icon="tire"
        title="Tailwheel"
        description="Counts for tailwheel recency"
      />
      <FormChoiceRow
        control={control}
        name="voiceLanguage"
        icon="account-voice"
        title="Voice language"
        description="The language of the checklists"
        choices={LANGUAGE_CHOICES}
      />
      <FormChoiceRow
        control={control}
        name="meter"
        icon="counter"
        title="Hour meter"
        description="Asked for after each flight"
        choices={METER_CHOICES}
      />
      {meter !== 'none' && (
        <FormSwitchRow
          control={control}
          name="isMeterLoggedTotal"
          icon="book-clock-outline"
          title="Log the meter time"
          description="It becomes the block time of your entries"
        />
      )}
    </RowGroup>
  );
}
