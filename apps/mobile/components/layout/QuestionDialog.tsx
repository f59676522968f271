import { ScrollView, StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';
import { useQuestion } from '@/lib/feedback/question';
import { space } from '@/lib/theme/tokens';
import { Backdrop } from './Backdrop';

export function QuestionDialog() {
  const { question } = useQuestion();
  if (!question) return null;
  const { title, message, yes, no = 'Cancel', destructive, answer } = question;
  return (
    <Backdrop label={title} onDismiss={() => answer(false)}>
      <View style={styles.place}>
        <Card style={styles.dialog}>
          <Txt role="heading" aria-level={2} kind="heading">
            {title}
          </Txt>
          {!!message && (
            <ScrollView>
              <Txt tone="muted">{message}</Txt>
            </ScrollView>
          )}
          <Row wrap justify="flex-end">
            <Action label={no} look="plain" tone="neutral" onPress={() => answer(false)} />
            <Action label={yes} tone={destructive ? 'bad' : 'good'} onPress={() => answer(true)} />
          </Row>
        </Card>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420, padding: space.xl },
});
