import { act, fireEvent, screen } from "@testing-library/react-native";
import { PdfView } from "@/workbench/components/PdfView";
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

beforeEach(async () => {
  await seedFiles({ "a.pdf": "%PDF-" });
  renderScreen(() => <PdfView path="/workspace/a.pdf" />);
  await screen.findByTestId("pdf");
});

test("a phone's viewer opens again with the password that is entered", async () => {
  await failWith("Password required or incorrect password.");
  fireEvent.changeText(await screen.findByLabelText("Password"), "secret");
  await act(async () => fireEvent.press(screen.getByText("OK")));
  expect(screen.getByTestId("pdf").props.password).toBe("secret");
});

test("a damaged file is named", async () => {
  await failWith("File not in PDF format or corrupted");
  expect(
    screen.getByText("“a.pdf” is damaged or is not a PDF."),
  ).toBeOnTheScreen();
});
