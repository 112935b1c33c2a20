import { execSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** The system's Chromium, or the browser that CHROMIUM names. */
export function chromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM ??
      execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  };
}
