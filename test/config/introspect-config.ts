import { execFileSync } from 'node:child_process';

/** Returns the native configuration that prebuild would write for an APP_VARIANT value. */
export function introspectConfig(variant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission'].map((element) => ({
    name: element.$['android:name'].replace('android.permission.', ''),
    isBlocked: element.$['tools:node'] === 'remove',
  }));
  return {
    config,
    infoPlist: ios.infoPlist,
    application: manifest.application[0],
    declaredPermissions: permissions.filter(({ isBlocked }) => !isBlocked).map(({ name }) => name),
    blockedPermissions: permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name),
  };
}
