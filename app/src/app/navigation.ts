import {
  createNavigationContainerRef,
  StackActions,
} from "@react-navigation/native";
import type { ComponentProps } from "react";
import type { screens } from "@/app/screens";

/** The props of a screen that takes `Params`. */
export interface ScreenProps<Params> {
  route: { params: Params };
}

type Screens = typeof screens;
export type ScreenName = keyof Screens;

/** Each screen's params, read from its component's props. */
export type ScreenParams = {
  [Name in ScreenName]: ComponentProps<Screens[Name]> extends ScreenProps<
    infer Params
  >
    ? Params
    : undefined;
};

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
