export const DEMO_COMPANY_CODE = 'BRIGHT';

interface DemoLogin {
  name: string;
  email: string;
  role: 'worker' | 'supervisor' | 'administrator';
}

export const DEMO_WORKER: DemoLogin = {
  name: 'Amara Okafor',
  email: 'amara@brightwell.example',
  role: 'worker',
};
export const DEMO_SUPERVISOR: DemoLogin = {
  name: 'Dana Whitfield',
  email: 'dana@brightwell.example',
  role: 'supervisor',
};
export const DEMO_ADMIN: DemoLogin = {
  name: 'Helen Marsh',
  email: 'helen@brightwell.example',
  role: 'administrator',
};

export const DEMO_LOGINS: DemoLogin[] = [DEMO_WORKER, DEMO_SUPERVISOR, DEMO_ADMIN];
