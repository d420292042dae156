import type {
  FaceMatches,
  FaceTagging,
  FaceTaggingReply,
  PhotoFaces,
} from '@event-photo-sales/contract';
import { http } from '@/services/http';

const facesPath = (photoId: string) => `/photos/${photoId}/faces`;

export const fetchFaces = async (photoId: string): Promise<PhotoFaces> =>
  (await http.get<PhotoFaces>(facesPath(photoId))).data;

export const fetchFaceMatches = async (
  photoId: string,
  faceId: string,
  bib: number,
): Promise<FaceMatches> =>
  (
    await http.get<FaceMatches>(`${facesPath(photoId)}/${faceId}/matches`, {
      params: { bib },
    })
  ).data;

export const tagFaceMatches = async (
  photoId: string,
  faceId: string,
  tagging: FaceTagging,
): Promise<FaceTaggingReply> =>
  (
    await http.post<FaceTaggingReply>(
      `${facesPath(photoId)}/${faceId}/tags`,
      tagging,
    )
  ).data;
