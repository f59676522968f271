import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { linkProps } from '@/components/ui/keyboard';
import { plainText } from '@/components/ui/plain';

type NameLinkProps = ({ commodityId: string } | { terminalId: string }) & { children: string };

/** A name inside a line of text, which opens its prices. It cannot stand inside a button. */
export function NameLink({ children, ...target }: NameLinkProps) {
  const navigation = useNavigation();
  const open = () =>
    'commodityId' in target
      ? navigation.navigate('Commodity', target)
      : navigation.navigate('Terminal', target);
  return plainText({ ...linkProps(open), style: styles.link, children });
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
