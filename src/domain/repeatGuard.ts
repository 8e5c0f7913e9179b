const REPEAT_MS = 3000;

/** Keeps the camera from reporting again what the user has just dealt with. Times are in milliseconds. */
export class RepeatGuard {
  private texts: string[] = [];
  private untilOutOfView = false;
  private since = 0;

  /** The texts are ignored for 3 s after `resume`; or, with `untilOutOfView`, until they have been unseen for 3 s. */
  hold(texts: string[], now: number, untilOutOfView = false): void {
    this.texts = texts;
    this.since = now;
    this.untilOutOfView = untilOutOfView;
  }

  /** The camera looks again. Time spent on a sheet or in the browser does not count. */
  resume(now: number): void {
    this.since = now;
  }

  /** Whether a frame shows nothing but held texts. */
  ignores(texts: string[], now: number): boolean {
    if (now - this.since >= REPEAT_MS) this.texts = [];
    const held = texts.filter(text => this.texts.includes(text));
    if (this.untilOutOfView && held.length > 0) this.since = now;
    return held.length === texts.length;
  }
}
