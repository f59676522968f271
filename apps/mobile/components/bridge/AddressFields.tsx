import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormText } from '@/components/forms/TextField';
import { Row } from '@/components/ui/Flex';
import type { AddressFields as Fields } from '@/lib/bridge/pairingForm';

/** The host and port of the surrounding form. */
export function AddressFields({ onSubmit }: { onSubmit: () => void }) {
  const { control } = useFormContext<Fields>();
  return (
    <Row gap="md" align="flex-start">
      <FormText
        control={control}
        name="host"
        label="PC address"
        placeholder="192.168.1.20"
        autoCapitalize="none"
        // Digits and points on iOS. Android has no such pad, and shows its usual keyboard.
        keyboardType="numbers-and-punctuation"
        onSubmitEditing={onSubmit}
        grow
      />
      <View style={styles.port}>
        <FormText
          control={control}
          name="port"
          label="Port"
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={onSubmit}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ port: { width: '32%', maxWidth: 180 } });
