/** Android's "Alarms & reminders" setting, which starts as allowed. */
export function createFakeExactAlarms() {
  let isAllowed = true;
  let settingsOpenCount = 0;
  return {
    isAllowed: async () => isAllowed,
    async openSettings() {
      settingsOpenCount += 1;
    },

    getSettingsOpenCount: () => settingsOpenCount,
    setAllowed(value) {
      isAllowed = value;
    },
  };
}
