export {AccountGate as SignedInApp} from '../AccountGate';
