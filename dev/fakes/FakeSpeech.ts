import type { SpeechService } from '@/lib/services';

export class FakeSpeech implements SpeechService {
  readonly utterances: string[] = [];
  stopCount = 0;

  speak(text: string): void {
    this.utterances.push(text);
  }

  stop(): void {
    this.stopCount += 1;
  }
}
