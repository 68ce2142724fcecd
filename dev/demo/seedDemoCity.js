// TODO
export async function seedDemoCity() {}
