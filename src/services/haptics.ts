import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Gives the light tap that confirms a save. A device without a vibrator stays silent. */
export function playConfirmationHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
