import GoLiveScreen from '../../screens/live/GoLiveScreen';

export default [{ name: 'GoLive', component: GoLiveScreen, isSheet: true }];
