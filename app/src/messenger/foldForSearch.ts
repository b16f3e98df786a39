export {foldForSearch} from '@earshot/protocol';
