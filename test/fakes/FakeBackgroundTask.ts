export class FakeBackgroundTask {}
