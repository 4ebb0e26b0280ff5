export class FakeGeolocation {}
