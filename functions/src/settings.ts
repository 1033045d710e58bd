export type Settings = Record<string, string | undefined>;

export function requireSetting(settings: Settings, name: string): string {
  const value = settings[name]?.trim();
  if (!value) throw new Error(`the setting ${name} is required but has no value`);
  return value;
}
