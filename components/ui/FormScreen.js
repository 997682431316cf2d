import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

/** A Screen whose `children` are in a FormScrollView. */
export function FormScreen({ footer, children }) {
  return (
    <Screen footer={footer}>
      <FormScrollView>{children}</FormScrollView>
    </Screen>
  );
}
