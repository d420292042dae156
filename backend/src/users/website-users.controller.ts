import type { User } from '@event-photo-sales/contract';
import { Body, Controller, Param, Put } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { WebsiteIdParams } from '../common/id-params.dto';
import { PutUserDto } from './dto/put-user.dto';
import { UsersService } from './users.service';

@Controller('website/users')
export class WebsiteUsersController {
  constructor(private readonly users: UsersService) {}

  @Put(':id')
  @Access('website')
  put(
    @Param() { id }: WebsiteIdParams,
    @Body() dto: PutUserDto,
  ): Promise<User> {
    return this.users.put(id, dto);
  }
}
