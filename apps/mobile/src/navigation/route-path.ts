/** The address of a navigator's route: 'leads/index' is '/leads'. */
export const routePath = (routeName: string): string => `/${routeName.replace(/\/?index$/, '')}`;
