import './environment';

export {
  auth as adminAuth,
  firestore as adminFirestore,
} from '../../functions/src/admin';
