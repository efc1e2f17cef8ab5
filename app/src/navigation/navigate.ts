import {
  createNavigationContainerRef,
  StackActions,
} from "@react-navigation/native";
import type { ScreenName, ScreenParams } from "@/navigation/screenParams";

type ParamsArgument<Name extends ScreenName> =
  undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]];

export const navigationRef = createNavigationContainerRef();

export const navigate = <Name extends ScreenName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void => navigationRef.dispatch(StackActions.push(name, params));

export const goBack = (): void => navigationRef.goBack();

export const backToBrowser = (): void =>
  navigationRef.dispatch(StackActions.popTo("Browser"));
