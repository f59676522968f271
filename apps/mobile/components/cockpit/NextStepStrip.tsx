import { asPlanned } from '@companion/rules/ledger';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { DealSheet } from '@/components/ledger/DealSheet';
import { SightingSheet } from '@/components/sightings/SightingSheet';
import { useCardStyle } from '@/components/ui/Card';
import { Box } from '@/components/ui/Flex';
import { IconSquare } from '@/components/ui/Icon';
import { useAnswers } from '@/lib/cockpit/useAnswers';
import { useEvening } from '@/lib/cockpit/useEvening';
import { useFlight } from '@/lib/cockpit/useFlight';
import { usePrompt, type Situation } from '@/lib/cockpit/usePrompt';
import { space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { StepWords } from './StepWords';
import { StripFacts } from './StripFacts';
import { StripKeys } from './StripKeys';
import { StripRemark } from './StripRemark';
import { useStripShape } from './stripShape';

function Prompted(situation: Situation) {
  const { tones } = useScheme();
  const { withIcon } = useStripShape();
  const prompt = usePrompt(situation);
  const { tone, progress } = prompt;
  return (
    <>
      {withIcon && (
        <Box justify="center">
          <IconSquare name={prompt.icon} tone={tone} size={72} />
        </Box>
      )}
      <Box grow>
        <StripRemark {...prompt.remark} />
        <StepWords title={prompt.title} detail={prompt.detail} />
        {prompt.facts.length > 0 && <StripFacts facts={prompt.facts} />}
      </Box>
      <StripKeys prompt={prompt} />
      {progress !== undefined && (
        <View style={[styles.track, { backgroundColor: tones[tone].wash }]}>
          <Box grow style={{ width: `${progress * 100}%`, backgroundColor: tones[tone].solid }} />
        </View>
      )}
    </>
  );
}

/** A component of its own, so that the evening is not read again after every deal of a flight. */
function AfterFlight(situation: Situation) {
  const evening = useEvening();
  return evening !== undefined && <Prompted {...situation} evening={evening} />;
}

function Contents() {
  const flight = useFlight();
  const answers = useAnswers();
  const { sheet, open, report } = answers;
  const Shown = flight.run || flight.visit ? Prompted : AfterFlight;
  const sheetProps = { onSaved: report, onClose: () => open(null) };
  return (
    <>
      {flight.loaded && <Shown flight={flight} answers={answers} />}
      {sheet?.kind === 'deal' && <DealSheet deal={asPlanned(sheet.action)} {...sheetProps} />}
      {sheet?.kind === 'sighting' && (
        <SightingSheet
          terminalId={sheet.action.terminalId}
          commodityId={sheet.action.leg.commodityId}
          side={sheet.action.kind}
          {...sheetProps}
        />
      )}
    </>
  );
}

/** The run's or haul's next step, and whatever the log has to ask. It rests while out of sight. */
export function NextStepStrip() {
  const card = useCardStyle();
  const focused = useIsFocused();
  const { wide, roomy, height } = useStripShape();
  const room = height === undefined ? styles.column : { height };
  return (
    <View
      role="region"
      aria-label="Next step"
      style={[card, styles.strip, wide && styles.wide, roomy && styles.roomy, room]}
    >
      {focused && <Contents />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs + 2,
  },
  wide: { flexDirection: 'row', gap: space.md, paddingTop: space.xs, paddingRight: space.sm },
  roomy: {
    gap: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  column: { width: '42%', minWidth: 256, maxWidth: 366 },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
