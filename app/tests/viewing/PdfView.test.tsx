import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PdfView } from "@/viewing/PdfView";
import { seedFiles } from "../support/files";
import { renderScreen } from "../support/render";

jest.mock("react-native-pdf", () => {
  const { View } = jest.requireActual("react-native");
  return (props) => <View testID="pdf" {...props} />;
});

const failWith = async (message) => {
  const { onError } = screen.getByTestId("pdf").props;
  await act(async () => onError(new Error(message)));
};

const show = async (name = "a.pdf") => {
  await seedFiles({ [name]: "%PDF-" });
  renderScreen(() => <PdfView path={`/workspace/${name}`} />);
  return screen.findByTestId("pdf");
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "/app/documents/Workspace/100%25%20a.pdf"],
  ["android", "file:///app/documents/Workspace/100%25%20a.pdf"],
])("on %s, a name's escapes reach the native viewer", async (os, path) => {
  jest.replaceProperty(Platform, "OS", os);
  const { uri } = (await show("100% a.pdf")).props.source;
  // What the library does to a local file's URI.
  expect(decodeURIComponent(uri.replace("file://", ""))).toBe(path);
});

test("a phone's viewer opens again with the password that is entered", async () => {
  await show();
  await failWith("Password required or incorrect password.");
  fireEvent.changeText(await screen.findByLabelText("Password"), "secret");
  await act(async () => fireEvent.press(screen.getByText("OK")));
  expect(screen.getByTestId("pdf").props.password).toBe("secret");
});

test("a damaged file is named", async () => {
  await show();
  await failWith("File not in PDF format or corrupted");
  expect(
    screen.getByText("“a.pdf” is damaged or is not a PDF."),
  ).toBeOnTheScreen();
});
