/** The base of Expo's native objects: events are asynchronous, and use after release throws. */
export class SharedObject {
  isReleased = false;
  listeners = new Set();

  assertNotReleased() {
    if (this.isReleased) throw new Error(`${this.constructor.name} was used after release()`);
  }

  addListener(eventName, listener) {
    this.assertNotReleased();
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  removeAllListeners(eventName) {
    this.assertNotReleased();
    for (const entry of this.listeners) {
      if (entry.eventName === eventName) this.listeners.delete(entry);
    }
  }

  /** The event reaches the listeners that exist when it is delivered, 1 ms later. */
  emit(eventName, payload) {
    setTimeout(() => {
      if (this.isReleased) return;
      for (const entry of [...this.listeners]) {
        if (entry.eventName === eventName) entry.listener(payload);
      }
    }, 1);
  }

  release() {
    this.isReleased = true;
  }
}
