export async function seedTips() {}
