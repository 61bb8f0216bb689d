import once from 'lodash/once';
import type { Alarm, AlarmScheduler } from '@domain/cooking/alarm-scheduler';

const NOTE_FREQUENCIES_HZ = [880, 1109, 1319];
const NOTE_SECONDS = 0.25;
const REPEAT_OFFSETS_SECONDS = [0, 1.5, 3, 4.5];
const PEAK_GAIN = 0.4;
// An exponential ramp cannot end at 0.
const MIN_GAIN = 0.0001;

/** Returns the chime's output node. Disconnecting it mutes the chime. */
function playChime(context: AudioContext): AudioNode {
  const output = new GainNode(context);
  output.connect(context.destination);
  for (const repeatOffset of REPEAT_OFFSETS_SECONDS) {
    NOTE_FREQUENCIES_HZ.forEach((frequency, index) => {
      const startTime = context.currentTime + repeatOffset + index * NOTE_SECONDS;
      const endTime = startTime + NOTE_SECONDS;
      output.gain.setValueAtTime(PEAK_GAIN, startTime).exponentialRampToValueAtTime(MIN_GAIN, endTime);
      const oscillator = new OscillatorNode(context, { frequency });
      oscillator.connect(output);
      oscillator.start(startTime);
      oscillator.stop(endTime);
    });
  }
  return output;
}

/** Plays alarms as a Web Audio chime, for as long as the page is open. */
export function createAlarmScheduler(): AlarmScheduler {
  const getAudioContext = once(() => new AudioContext());
  const timeoutIds = new Map<string, number>();
  const chimes = new Map<string, AudioNode>();

  async function requestPermission(): Promise<boolean> {
    // The autoplay policy allows audio to start only from a user gesture, such as starting a timer.
    void getAudioContext().resume();
    return true;
  }

  async function cancelAlarm(alarmId: string): Promise<void> {
    window.clearTimeout(timeoutIds.get(alarmId));
    timeoutIds.delete(alarmId);
    chimes.get(alarmId)?.disconnect();
    chimes.delete(alarmId);
  }

  async function scheduleAlarm({ id, triggerAt }: Alarm): Promise<void> {
    await cancelAlarm(id);
    const timeoutId = window.setTimeout(
      () => chimes.set(id, playChime(getAudioContext())),
      triggerAt - Date.now(),
    );
    timeoutIds.set(id, timeoutId);
  }

  return { requestPermission, scheduleAlarm, cancelAlarm };
}
