import { useNavigation, useNavigationState } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';

/** Leaves an import's result for a packet that is open underneath, otherwise for the tab `tabName`. */
export function ContinueButton({ tabName, variant }) {
  const navigation = useNavigation();
  const routesBelow = useNavigationState((state) => state.routes).slice(0, -1);
  // Going to the tab would close that review, which deletes its file.
  const reviewIndex = routesBelow.findLastIndex(
    ({ name, params }) => name === 'ImportReview' && !params.isImported,
  );
  if (reviewIndex !== -1) {
    const openReview = () => navigation.pop(routesBelow.length - reviewIndex);
    return <Button title="Open the next packet" variant={variant} onPress={openReview} />;
  }
  const openTab = () => navigation.popTo('Tabs', { screen: tabName });
  return <Button title={`Open ${tabName}`} variant={variant} onPress={openTab} />;
}
