import type { CrashReporter } from '@/lib/services';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  captureError(error: unknown): void {
    this.errors.push(error);
  }
}
