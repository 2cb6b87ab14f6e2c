export class FakeLocationProvider {
  permission = 'denied';
  /** The permission after a prompt. A blocked permission shows none. */
  promptResult = 'denied';
  position: { lat: number; lon: number } | null = { lat: 45.8047, lon: 15.9787 };

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => {
    if (this.permission === 'denied') this.permission = this.promptResult;
    return this.permission;
  });
  getCurrentPosition = jest.fn(async () => this.position);
  openSettings = jest.fn(async () => undefined);
}
