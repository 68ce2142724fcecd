/** A system permission whose prompt, shown only while 'undetermined', is answered with `promptAnswer`. */
export function createFakePermission(initialPermission, promptAnswer = 'granted') {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
  };
}
