jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-background-actions', () => {
  const service = {
    /** `null` while the service is stopped. */
    options: null,
    async start(task, options) {
      service.options = options;
      task().then(service.stop);
    },
    async stop() {
      service.options = null;
    },
  };
  return service;
});

const NOTIFICATION = {title: 'Nagrywamy', description: 'Dotknij'};

function loadModules(os) {
  jest.resetModules();
  require('react-native').Platform.OS = os;
  return {
    task: require('./nativeBackgroundTask').nativeBackgroundTask,
    service: require('react-native-background-actions'),
    permissions: require('react-native-permissions'),
  };
}

describe('on Android', () => {
  it('keeps a location foreground service running with the notification', async () => {
    const {task, service} = loadModules('android');

    await task.start(NOTIFICATION);
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(service.options).toMatchObject({
      taskTitle: 'Nagrywamy',
      taskDesc: 'Dotknij',
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      foregroundServiceType: ['location'],
    });
  });

  it('stops the service', async () => {
    const {task, service} = loadModules('android');
    await task.start(NOTIFICATION);

    await task.stop();

    expect(service.options).toBeNull();
  });

  it('asks for the notification permission', async () => {
    const {task, permissions} = loadModules('android');

    await task.requestPermission();

    expect(permissions.requestNotifications).toHaveBeenCalled();
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])(
    'with notifications %s, the permission check gives %s',
    async (status, expected) => {
      const {task, permissions} = loadModules('android');
      permissions.checkNotifications.mockResolvedValue({status});

      expect(await task.checkPermission()).toBe(expected);
    },
  );
});

describe('on iOS', () => {
  it('is permitted without a prompt', async () => {
    const {task, permissions} = loadModules('ios');

    await task.requestPermission();

    expect(await task.checkPermission()).toBe(true);
    expect(permissions.requestNotifications).not.toHaveBeenCalled();
  });

  it('starts no time-limited background task', async () => {
    const {task, service} = loadModules('ios');

    await task.start(NOTIFICATION);

    expect(service.options).toBeNull();
  });
});
