import { expect, test } from "./support/test";

test("over plain HTTP from another device, the app asks for HTTPS", async ({
  app,
  page,
  request,
}) => {
  // The page believes that it is elsewhere. Every request goes to the tests' server.
  await page.route("http://computer.test/**", async (route) =>
    route.fulfill({
      response: await request.get(new URL(route.request().url()).pathname),
    }),
  );
  await page.goto("http://computer.test/");
  await expect(page.getByText("This page needs HTTPS")).toBeVisible();
  await expect(app.button("Import")).toBeHidden();
});
