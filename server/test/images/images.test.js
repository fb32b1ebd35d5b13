import sharp from "sharp";
import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { createJpeg, postImage, uploadImage } from "../factories/images.js";
import { createApiClient } from "../factories/users.js";
import { server } from "../support/testServer.js";

async function getStoredMetadata(bytes, size) {
  const imageUrl = await uploadImage(await createHostel(server), bytes);
  const { body } = await createApiClient(server).get(imageUrl, { size });
  return sharp(body).metadata();
}

async function postToNewHostel(bytes) {
  const hostel = await createHostel(server);
  return postImage(hostel.manager, { hostelId: hostel.id, bytes });
}

test.each([
  ["full", 1600],
  ["list", 800],
])("the %s size is %i pixels wide", async (size, expectedWidth) => {
  const metadata = await getStoredMetadata(
    await createJpeg({ width: 3000, height: 2000 }),
    size,
  );

  expect(metadata.width).toBe(expectedWidth);
});

test("removes EXIF data", async () => {
  const bytes = await sharp(await createJpeg())
    .withExif({ IFD0: { Artist: "Ana" } })
    .toBuffer();

  expect((await getStoredMetadata(bytes, "full")).exif).toBeUndefined();
});

test("applies the EXIF orientation", async () => {
  const bytes = await sharp(await createJpeg({ width: 120, height: 80 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  expect(await getStoredMetadata(bytes, "full")).toMatchObject({
    width: 80,
    height: 120,
  });
});

test("rejects an SVG file with a JPEG name", async () => {
  const response = await postToNewHostel(
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  );

  expect(response.body.code).toBe("IMAGE_UNREADABLE");
});

test("rejects an empty file", async () => {
  expect((await postToNewHostel(Buffer.alloc(0))).body.code).toBe("FILE_EMPTY");
});

test("rejects a file over 10 MB and names the limit", async () => {
  const response = await postToNewHostel(Buffer.alloc(10 * 1024 * 1024 + 1));

  expect(response.status).toBe(413);
  expect(response.body.details).toEqual({ maxFileMegabytes: 10 });
});
