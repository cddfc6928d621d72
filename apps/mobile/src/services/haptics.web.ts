const nothing = (): void => undefined;

export const haptics = { tick: nothing, success: nothing, error: nothing };
