// moment ships no declarations for its locale modules.
declare module 'moment/locale/*';
