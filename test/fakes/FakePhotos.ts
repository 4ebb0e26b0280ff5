export class FakePhotos {}
