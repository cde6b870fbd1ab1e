export { WelcomeScreen as default } from '../tutorial/WelcomeScreen';
