/** A device state that a test changes with `setState`: connectivity, or the app's lifecycle. */
export class FakeDeviceState<State> {
  private readonly listeners = new Set<(state: State) => void>();

  constructor(private state: State) {}

  getState() {
    return this.state;
  }

  setState(state: State) {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  }

  subscribe(listener: (state: State) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}

export class FakeConnectivity extends FakeDeviceState<boolean> {
  override subscribe(listener: (isOnline: boolean) => void) {
    listener(this.getState());
    return super.subscribe(listener);
  }

  async refresh() {}
}
