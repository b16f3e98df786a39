import type {InferAttributes, InferCreationAttributes, Model} from 'sequelize';

/** A Sequelize instance whose columns are its own fields: `interface CallRow extends Row<CallRow>`. */
export type Row<Self extends Model> = Model<InferAttributes<Self>, InferCreationAttributes<Self>>;
