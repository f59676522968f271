import { StackActions, useNavigation } from '@react-navigation/native';
import { EmptyView } from '@/components/ui/EmptyView';

export function MissingRun() {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="trail-sign-outline"
      title="This run is not here"
      message="It may have been deleted."
      action={{
        label: 'See all runs',
        onPress: () => navigation.dispatch(StackActions.replace('Runs')),
      }}
    />
  );
}
