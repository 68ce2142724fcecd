import SignInSheet from '../../screens/signIn/SignInSheet';

export default [{ name: 'SignIn', component: SignInSheet, isSheet: true }];
