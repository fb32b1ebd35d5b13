export async function seedExtras() {}
