import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

/** A Screen whose `children` are in a FormScrollView. */
export function FormScreen({ children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <FormScrollView>{children}</FormScrollView>
    </Screen>
  );
}
