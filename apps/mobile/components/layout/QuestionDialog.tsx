import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useQuestion } from '@/lib/feedback/question';
import { space } from '@/lib/theme/tokens';
import { Overlay } from './Overlay';

export function QuestionDialog() {
  const { question } = useQuestion();
  if (!question) return null;
  const { title, message, yes, no = 'Cancel', destructive, answer } = question;
  return (
    <Overlay label={title} maxWidth={420} centred onDismiss={() => answer(false)}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {!!message && <Text tone="muted">{message}</Text>}
        <Row wrap justify="flex-end">
          <Button label={no} mode="text" tone="neutral" onPress={() => answer(false)} />
          <Button label={yes} tone={destructive ? 'bad' : 'good'} onPress={() => answer(true)} />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.xl } });
