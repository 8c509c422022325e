/** expo-location and expo-task-manager, as their native source behaves. */
export function createLocationSystem() {
  const watchers = new Set();
  const executors = new Map();
  const permission = (name) => async () => ({ granted: system[name] });

  const system = {
    isForeground: true,
    isSwitchedOn: true,
    mayLocate: true,
    mayLocateInBackground: true,
    /** The registered task, which outlives the process. */
    task: null,
    watchers,

    /** One reading, to all who would get it. Resolves when the task's run has ended. */
    read(timestamp, coords = {}) {
      const known = { latitude: 50, longitude: 10, speed: 10, heading: 90, accuracy: 5 };
      const reading = { timestamp, coords: { ...known, ...coords } };
      if (system.isForeground) for (const watcher of watchers) watcher(reading);
      return executors.get(system.task?.name)?.({ data: { locations: [reading] }, error: null });
    },

    expoTaskManager: { defineTask: (name, executor) => executors.set(name, executor) },
    expoLocation: {
      Accuracy: { BestForNavigation: 6 },
      ActivityType: { AutomotiveNavigation: 2 },
      getForegroundPermissionsAsync: permission('mayLocate'),
      getBackgroundPermissionsAsync: permission('mayLocateInBackground'),
      async watchPositionAsync(_options, watcher) {
        if (!system.mayLocate || !system.isSwitchedOn) throw new Error('No location');
        watchers.add(watcher);
        return { remove: () => watchers.delete(watcher) };
      },
      hasStartedLocationUpdatesAsync: async () => system.task !== null,
      async startLocationUpdatesAsync(name, options) {
        if (!system.isForeground) throw new Error('A foreground service cannot start now');
        system.task = { name, ...options };
      },
      stopLocationUpdatesAsync: async () => void (system.task = null),
    },
  };
  return system;
}
