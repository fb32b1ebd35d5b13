export async function seedInbox() {}
