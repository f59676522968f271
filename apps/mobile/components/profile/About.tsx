import Constants from 'expo-constants';
import { Text } from '@/components/ui/Text';

export function About() {
  return (
    <Text variant="small" tone="muted">
      Second Screen {Constants.expoConfig?.version} is free software and collects no data. Market
      data is powered by UEX. Hull figures come from the Star Citizen Wiki, under CC BY-SA 4.0. This
      is a fan project, not affiliated with Cloud Imperium Games.
    </Text>
  );
}
