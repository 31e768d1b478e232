import { buildAssignOperation, buildCloseOperation, buildCommentOperation } from './operations';

export default {
  operations: [buildAssignOperation, buildCommentOperation, buildCloseOperation],
  startRecordTypes: ['correctiveAction'],
};
