export interface Observer<Value> {
  next: (value: Value) => void;
  error: (error: unknown) => void;
}

export type Unsubscribe = () => void;
