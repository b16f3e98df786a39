export type DirectoryRoutes = {Profile: {employeeId: string}};

export const directoryScreens = <></>;
