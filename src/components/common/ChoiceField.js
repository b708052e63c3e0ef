import { useController } from 'react-hook-form';

import { Field } from './Field';
import { SegmentedControl } from './SegmentedControl';

/** A form field that holds the value of one of `options`. */
export function ChoiceField({ control, name, label, hint, ...controlProps }) {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl {...controlProps} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
