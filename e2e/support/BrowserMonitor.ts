import type { BrowserContext } from '@playwright/test';

const LOCAL_HOSTNAMES = ['', 'localhost', '127.0.0.1'];
const ASSET_TYPES = ['script', 'stylesheet', 'font', 'image', 'media'];

/** Collects console errors and warnings, page errors, missing assets and requests to outside hosts. */
export class BrowserMonitor {
  private readonly problems: string[] = [];
  private readonly allowedPatterns = [
    // Chromium logs every 4xx response, also an expected one such as a wrong PIN.
    /responded with a status of 4\d\d/,
    /\[Reanimated\] Reduced motion setting is enabled/,
  ];

  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  watchContext(context: BrowserContext): void {
    context.on('console', message => {
      if (message.type() === 'error' || message.type() === 'warning') {
        this.problems.push(`console.${message.type()}: ${message.text()}`);
      }
    });
    context.on('weberror', webError => {
      const { stack, message } = webError.error();
      this.problems.push(`page error: ${stack || message}`);
    });
    context.on('request', request => this.checkHost(request.url()));
    context.on('response', response => {
      const isAsset = ASSET_TYPES.includes(response.request().resourceType());
      if (isAsset && response.status() >= 400) {
        this.problems.push(`missing asset: ${response.url()}`);
      }
    });
    context.on('page', page =>
      page.on('websocket', socket => this.checkHost(socket.url())),
    );
  }

  getProblems(): string[] {
    return [...new Set(this.problems)].filter(
      problem => !this.allowedPatterns.some(pattern => pattern.test(problem)),
    );
  }

  private checkHost(url: string): void {
    if (!LOCAL_HOSTNAMES.includes(new URL(url).hostname)) {
      this.problems.push(`request to an outside host: ${url}`);
    }
  }
}
