export interface MediaStore {}
